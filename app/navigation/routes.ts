import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = Record<"Trip" | "Tasks" | "Chat" | "Alerts" | "Settings", undefined>;

export type StackParamList = {
  Guide: undefined;

  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  CodeEntry: undefined;
  Checklist: undefined;
  PermissionsCheck: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ChangeStatus: { isBreak: boolean } | undefined;
  Summary: undefined;
  AssignmentEnded: undefined;

  AlertDetail: { clientId: string };
  PhotoViewer: { photoUrl: string };
  StandaloneChat: undefined;
  StandaloneSettings: undefined;

  AlertSettings: undefined;
  ChangePassword: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;
  GuideReplay: undefined;
  PastDeliveries: undefined;
  PermissionSettings: undefined;
  Profile: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;
