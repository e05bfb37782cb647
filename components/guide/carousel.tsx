import { type ReactElement, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION_DURATION_MS } from "@/components/ui/motion";

const SWIPE_ACTIVATION_DP = 12;
/** A released swipe counts as continuing for this long, so that a short flick turns the page. */
const SWIPE_PROJECTION_S = 0.25;

interface CarouselProps {
  pages: ReactElement[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

export function Carousel({ pages, pageIndex, onPageChange }: CarouselProps): ReactElement {
  const { width } = useWindowDimensions();
  const lastIndex = pages.length - 1;
  const offsetInPages = useSharedValue(pageIndex);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offsetInPages.get() * width }] }));

  useEffect(() => {
    offsetInPages.set(withTiming(pageIndex, { duration: TRANSITION_DURATION_MS }));
  }, [offsetInPages, pageIndex]);

  const swipeGesture = Gesture.Pan()
    .withTestId("carousel-swipe")
    .activeOffsetX([-SWIPE_ACTIVATION_DP, SWIPE_ACTIVATION_DP])
    .onUpdate(({ translationX }) => {
      offsetInPages.set(clamp(pageIndex - translationX / width, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const swipedPages = Math.round((translationX + velocityX * SWIPE_PROJECTION_S) / width);
      const targetIndex = clamp(pageIndex - Math.sign(swipedPages), 0, lastIndex);
      offsetInPages.set(withTiming(targetIndex, { duration: TRANSITION_DURATION_MS }));
      scheduleOnRN(onPageChange, targetIndex);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1, flexDirection: "row", width: width * pages.length }, offsetStyle]}>
          {pages.map((page, index) => (
            <View key={page.key} aria-hidden={index !== pageIndex} className="flex-1">
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
