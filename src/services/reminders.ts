export interface Reminder {
  triggerAt: Date;
  title: string;
  body: string;
}

export interface Reminders {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if it may still be shown, and returns whether permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceSchedule: (reminders: Reminder[]) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
