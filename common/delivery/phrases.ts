import type { PhraseKey, Role } from "@/common/api";

/** The one-tap phrases that each role is offered, in display order. */
export const PHRASE_KEYS: Record<Role, readonly PhraseKey[]> = {
  driver: [
    "ok",
    "traffic_jam",
    "waiting_to_unload",
    "waiting_to_load",
    "arrived",
    "running_late",
    "border_queue",
    "taking_break",
    "address_not_found",
    "breakdown",
    "call_me",
    "thanks",
  ],
  operator: [
    "ok",
    "send_documents_photo",
    "when_arriving",
    "all_well",
    "call_me",
    "send_cargo_photo",
    "customer_informed",
    "wait_for_instructions",
    "stops_changed",
    "plug_in_phone",
    "drive_safely",
    "thanks",
  ],
};
