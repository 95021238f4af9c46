import { test } from './fixtures';

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];
const LOCALES = ['en-GB', 'de-DE', 'ru-RU'];

/**
 * A walk through screens that calls `app.inspect` on each. It runs once, or in every size and three languages when
 * SCREENSHOTS names a folder for the pictures.
 */
export function tour(title, walk) {
  const setups = LOCALES.flatMap((locale) => SIZES.map((viewport) => ({ locale, viewport })));
  for (const setup of process.env.SCREENSHOTS ? setups : setups.slice(0, 1)) {
    test.describe(`tour ${setup.locale.slice(0, 2)}-${setup.viewport.width}`, () => {
      test.use(setup);
      test.slow();
      test(title, ({ app }) => walk(app));
    });
  }
}
