import which from 'which';

export const APP_PORT = Number(process.env.APP_PORT ?? 8190);

// The headless shell comes first, because it opens a page without a browser window's UI.
const executablePath =
  process.env.CHROMIUM ??
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Put Chromium on the PATH, or name its executable in CHROMIUM.');

export const chromiumLaunch = { executablePath, args: ['--disable-quic'] };

export const PHONE = {
  baseURL: `http://127.0.0.1:${APP_PORT}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};
