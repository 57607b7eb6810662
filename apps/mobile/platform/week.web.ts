/** 0 is Sunday. expo-localization asks for a property that browsers have since replaced with this method. */
export function firstWeekday(): number {
  const locale = new Intl.Locale(navigator.language) as { getWeekInfo?(): { firstDay: number } };
  return (locale.getWeekInfo?.().firstDay ?? 0) % 7;
}
