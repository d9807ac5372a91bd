export function ReminderBell() {
  return null;
}
