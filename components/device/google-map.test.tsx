import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import MapView, { Circle, Marker, Polyline } from "react-native-maps";

import type { MapProps } from "@/lib/device/map";

import { GoogleMap } from "./google-map";
import { MAP_STYLES } from "./google-map-style";

const mockAnimateCamera = jest.fn();
const mockFitToCoordinates = jest.fn();

jest.mock("react-native-maps", () => {
  class MockMapView extends jest.requireActual("react").Component {
    animateCamera = mockAnimateCamera;
    fitToCoordinates = mockFitToCoordinates;
    render = () => this.props.children;
  }
  const shapes = { Circle: "Circle", Marker: "Marker", Polyline: "Polyline" };
  return { __esModule: true, default: MockMapView, PROVIDER_GOOGLE: "google", ...shapes };
});

const PROPS: MapProps = {
  position: { lat: 52, lon: 20, heading: 270 },
  route: {
    driven: [],
    remaining: [
      [20, 52],
      [13, 53],
    ],
  },
  track: [],
  points: [{ id: "depot", name: "Depot", type: "task", state: "pending", lat: 53, lon: 13, radiusM: 200 }],
  nextPointId: "depot",
  cameraMode: "follow",
  onDrag: jest.fn(),
  colorScheme: "dark",
  edgePadding: { top: 60, right: 0, bottom: 20, left: 0 },
  accessibilityLabel: "Map",
};

function getMapView() {
  return screen.UNSAFE_getByType(MapView);
}

function renderReadyMap(props: Partial<MapProps> = {}): void {
  render(<GoogleMap {...PROPS} {...props} />);
  fireEvent(getMapView(), "layout", { nativeEvent: { layout: { width: 390, height: 300 } } });
  fireEvent(getMapView(), "mapReady");
}

it("uses the Google provider with the style of the colour scheme", () => {
  renderReadyMap();

  expect(getMapView().props).toMatchObject({ provider: "google", customMapStyle: MAP_STYLES.dark });
});

it("sets neither padding nor camera before the native map is ready", () => {
  render(<GoogleMap {...PROPS} />);

  expect(getMapView().props.mapPadding).toBeUndefined();
  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

it("follows the truck", () => {
  renderReadyMap();

  screen.rerender(<GoogleMap {...PROPS} position={{ lat: 52.1, lon: 19, heading: 270 }} />);

  expect(mockAnimateCamera.mock.lastCall[0].center).toEqual({ latitude: 52.1, longitude: 19 });
});

it("leaves the camera alone in free mode", () => {
  renderReadyMap({ cameraMode: "free" });

  expect(mockAnimateCamera).not.toHaveBeenCalled();
  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

it("fits the route while there is no position to follow", () => {
  renderReadyMap({ position: null, points: [] });

  expect(mockFitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 52, longitude: 20 },
    { latitude: 53, longitude: 13 },
  ]);
});

it("fits the whole radius of a point", () => {
  const city = { ...PROPS.points[0]!, lat: 60, lon: 10, radiusM: 11_120 };

  renderReadyMap({ cameraMode: "fit", position: null, points: [city], route: { driven: [], remaining: [] } });

  expect(mockFitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: expect.closeTo(59.9), longitude: expect.closeTo(9.8) },
    { latitude: expect.closeTo(60.1), longitude: expect.closeTo(10.2) },
  ]);
});

it("does not fit an empty map, which would throw on Android", () => {
  renderReadyMap({ position: null, points: [], route: { driven: [], remaining: [] } });

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])("after a camera move with isGesture = %s, reports %d drags", (isGesture, expectedDragCount) => {
  renderReadyMap();

  fireEvent(getMapView(), "regionChangeStart", {}, { isGesture });

  expect(PROPS.onDrag).toHaveBeenCalledTimes(expectedDragCount);
});

it("ignores gestures without onDrag", () => {
  renderReadyMap({ onDrag: undefined });

  expect(getMapView().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

it("draws no line for an empty part of the route", () => {
  renderReadyMap();

  expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(1);
});

it("draws each point's radius", () => {
  renderReadyMap();

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 53, longitude: 13 },
    radius: 200,
  });
});

it("turns the truck marker to its heading", () => {
  renderReadyMap({ points: [] });

  expect(screen.UNSAFE_getByType(Marker).props.rotation).toBe(270);
});

it("passes a marker's image in the prop that the platform draws once", () => {
  renderReadyMap({ points: [] });

  expect(screen.UNSAFE_getByType(Marker).props).toHaveProperty(Platform.OS === "ios" ? "icon" : "image");
});

it.each([
  { change: "is added", initialPosition: null, expectsRemount: true },
  { change: "moves", initialPosition: { lat: 51, lon: 21, heading: 270 }, expectsRemount: false },
])(
  "remounts the other features when the truck $change: $expectsRemount",
  ({ initialPosition, expectsRemount }) => {
    renderReadyMap({ position: initialPosition });
    const initialCircle = screen.UNSAFE_getByType(Circle);

    screen.rerender(<GoogleMap {...PROPS} />);

    expect(screen.UNSAFE_getByType(Circle) !== initialCircle).toBe(expectsRemount);
  },
);
