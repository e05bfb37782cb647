import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { CreateAccountScreen } from "@/app/account/create-account-screen";
import { ForgotPasswordScreen } from "@/app/account/forgot-password-screen";
import { ResetPasswordScreen } from "@/app/account/reset-password-screen";
import { SignInScreen } from "@/app/account/sign-in-screen";
import { AlertSettingsScreen } from "@/app/settings/alert-settings-screen";
import { ChangePasswordScreen } from "@/app/settings/change-password-screen";
import { DataCreditsScreen } from "@/app/settings/data-credits-screen";
import { DeleteAccountScreen } from "@/app/settings/delete-account-screen";
import { PastDeliveriesScreen } from "@/app/settings/past-deliveries-screen";
import { PermissionSettingsScreen } from "@/app/settings/permission-settings-screen";
import { ProfileScreen } from "@/app/settings/profile-screen";
import { SettingsScreen } from "@/app/settings/settings-screen";
import { ChecklistScreen } from "@/app/setup/checklist-screen";
import { CodeEntryScreen } from "@/app/setup/code-entry-screen";
import { GuideReplayScreen, GuideScreen } from "@/app/setup/guide-screen";
import { PermissionsCheckScreen } from "@/app/setup/permissions-check-screen";
import { AlertDetailScreen } from "@/app/trip/alert-detail-screen";
import { AssignmentEndedScreen } from "@/app/trip/assignment-ended-screen";
import { ChangeStatusScreen } from "@/app/trip/change-status-screen";
import { ChatScreen } from "@/app/trip/chat-screen";
import { PhotoViewerScreen } from "@/app/trip/photo-viewer-screen";
import { SummaryScreen } from "@/app/trip/summary-screen";
import { useAppStage } from "@/hooks/use-app-stage";

import type { StackParamList } from "./routes";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackParamList>();

/** The stage decides which screens exist, so a relaunch or a change by the operator needs no navigation call. */
export function StackNavigator(): ReactElement {
  const stage = useAppStage();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}>
      {stage === "guide" && <Stack.Screen name="Guide" component={GuideScreen} />}
      {stage === "signIn" && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      )}
      {stage === "codeEntry" && <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />}
      {stage === "preparation" && (
        <Stack.Group>
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="PermissionsCheck" component={PermissionsCheckScreen} />
        </Stack.Group>
      )}
      {stage === "trip" && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="ChangeStatus"
            component={ChangeStatusScreen}
            options={{ animation: isMotionReduced ? "fade" : "slide_from_bottom", animationDuration: 250 }}
          />
        </Stack.Group>
      )}
      {stage === "summary" && <Stack.Screen name="Summary" component={SummaryScreen} />}
      {stage === "assignmentEnded" && (
        <Stack.Screen name="AssignmentEnded" component={AssignmentEndedScreen} />
      )}

      {/* The key closes these screens when the stage changes. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={{ animation: "fade" }} />
        <Stack.Screen name="StandaloneChat" component={ChatScreen} />
        <Stack.Screen name="StandaloneSettings" component={SettingsScreen} />
        <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="GuideReplay" component={GuideReplayScreen} />
        <Stack.Screen name="PastDeliveries" component={PastDeliveriesScreen} />
        <Stack.Screen name="PermissionSettings" component={PermissionSettingsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
