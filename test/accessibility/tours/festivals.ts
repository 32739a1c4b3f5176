/** The search field's hint shows that Roman letters work too. */
const ROMAN_EXAMPLE = /chhath/;

export const OFFLINE_TOURS = {
  async festivals({ page, visit, inspect }) {
    await visit('/festivals', ROMAN_EXAMPLE);
    await page.getByRole('searchbox').fill('तीज');
    await inspect('festivals found', ROMAN_EXAMPLE);
  },
};
