const TYPES = { json: 'application/json', jpg: 'image/jpeg' };

/** What a tour does by hand. Controls are found as a screen reader finds them: by role and name. */
export function userOf(page, language) {
  const press = (name, role = 'button') =>
    page.locator('body, [aria-modal]').last().getByRole(role, { name }).first().click();
  return {
    page,
    press,
    words: (catalogue) => catalogue[language],
    async closeSheet(button?: string) {
      await (button ? press(button) : page.keyboard.press('Escape'));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
    async pickFile(button, name, buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(button)]);
      await chooser.setFiles({ name, mimeType: TYPES[name.split('.')[1]], buffer });
    },
  };
}
