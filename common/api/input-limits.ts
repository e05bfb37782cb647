import {
  ChecklistItemInputSchema,
  DeliveryInputSchema,
  PointInputSchema,
  RegisterRequestSchema,
  RouteLineSchema,
  StatusCommandSchema,
} from "./generated/schemas.gen";

export const NAME_MAX_LENGTH = RegisterRequestSchema.properties.displayName.maxLength;
export const PHONE_MAX_LENGTH = RegisterRequestSchema.properties.phone.maxLength;
export const PASSWORD_MIN_LENGTH = RegisterRequestSchema.properties.password.minLength;
export const PASSWORD_MAX_BYTES = RegisterRequestSchema.properties.password.maxLength;
export const NOTE_MAX_LENGTH = StatusCommandSchema.properties.note.maxLength;
export const PLATE_MAX_LENGTH = DeliveryInputSchema.properties.vehiclePlate.maxLength;
export const CHECKLIST_MAX_ITEMS = DeliveryInputSchema.properties.checklist.maxItems;
export const CHECKLIST_LABEL_MAX_LENGTH = ChecklistItemInputSchema.properties.label.maxLength;
export const POINTS_MAX_COUNT = DeliveryInputSchema.properties.points.maxItems;
export const POINT_MIN_RADIUS_M = PointInputSchema.properties.radiusM.minimum;
export const POINT_MAX_RADIUS_M = PointInputSchema.properties.radiusM.maximum;
export const ROUTE_MAX_VERTICES = RouteLineSchema.maxItems;

export const MESSAGE_MAX_LENGTH = 2_000;
export const PHOTO_MAX_EDGE_PX = 1_600;
export const PHOTO_JPEG_QUALITY = 0.7;

/** Counts Unicode code points, as the server does; `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
