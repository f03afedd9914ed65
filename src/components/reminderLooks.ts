import type { ReminderMode } from "@/src/domain/records";

import type { GlyphName } from "./ui/Glyph";

type Look = { title: string; detail: string; icon: GlyphName };

export const REMINDER_LOOKS: Record<ReminderMode, Look> = {
  off: { title: "Off", detail: "No reminders", icon: "bell-off-outline" },
  weekly: { title: "Weekly", detail: "Sundays at 18:00", icon: "bell-outline" },
  daily: { title: "Daily", detail: "Every day at 18:00", icon: "bell-ring-outline" },
};
