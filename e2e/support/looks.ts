import { expect } from '@playwright/test';

const FILLS = {
  red: 'rgb(196, 48, 47)',
  amber: 'rgb(242, 169, 59)',
  light: 'rgb(207, 224, 230)',
  teal: 'rgb(31, 174, 159)',
  plain: 'rgb(30, 30, 30)',
};

export async function expectTile(app, day, tone, text = '') {
  await expect(app.handle(`day-${day}`)).toHaveCSS('background-color', FILLS[tone]);
  await expect(app.handle(`day-${day}`)).toContainText(text);
}

export const expectSpoken = (app, day, pattern) =>
  expect(app.handle(`day-${day}`).locator('xpath=ancestor-or-self::*[@aria-label][1]')).toHaveAccessibleName(pattern);

/** Wide enough for the panel beside the phone frame. */
export const WITH_PANEL = { viewport: { width: 1200, height: 900 } };
