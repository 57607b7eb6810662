import which from 'which';

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'America/New_York' };

export function chromiumPath(): string {
  const found = ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true }));
  const path = process.env.CHROMIUM ?? found.find(Boolean);
  if (!path) throw new Error('Put Chromium on PATH, or set CHROMIUM to it.');
  return path;
}
