import { readFileSync } from 'node:fs';
import { readWorkbook, writeWorkbook } from '@/core/files/workbook/library';
import { XLSX_MIME_TYPE } from '@/core/files/workbook/types';
import { expect, test } from '../support/browser';

async function savedSheets(page) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: '.xlsx' }).click(),
  ]);
  const limits = { rows: 1000, columns: 20, unzippedBytes: 1e6 };
  return (await readWorkbook(readFileSync(await file.path()), limits)).sheets;
}

test('a clerk converts one sheet of a workbook, sees every bad row and saves it whole', async ({
  page,
  open,
}) => {
  const cover = { name: 'Cover', rows: [['Himal Academy', 2083]] };
  const unknown = Array.from({ length: 60 }, (_, at) => [`Pupil ${at + 1}`, '2078-13-01', 900]);
  const pupils = {
    name: 'Pupils',
    rows: [['Name', 'Born (BS)', 'Fee'], ['=Asha', new Date('2078-01-18'), 1200], ...unknown],
  };
  await open('/bulk-convert');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Open a workbook' }).click(),
  ]);
  await chooser.setFiles({
    name: 'school.xlsx',
    mimeType: XLSX_MIME_TYPE,
    buffer: Buffer.from(await writeWorkbook([cover, pupils])),
  });
  await expect(page.getByRole('radio', { name: 'Pupils' })).toBeChecked();
  await page.getByRole('radio', { name: 'BS to AD' }).click();
  await page.getByText('Only rows that need a look').click();
  await page.getByRole('button', { name: 'Later rows' }).click();
  await expect(page.getByRole('row').last()).toContainText(/^62.*Pupil 60 · 900/);

  const sheets = await savedSheets(page);
  expect(sheets[0]).toEqual(cover);
  expect(sheets[1].rows[1]).toEqual(['=Asha', '2078-01-18', '2021-05-01', 'Saturday', null, 1200]);

  await page.getByRole('radio', { name: 'Cover' }).click();
  await page.getByRole('radio', { name: 'BS to AD' }).click();
  await expect(page.getByText('No column of this list holds dates.')).toBeVisible();
});

test('a year’s holidays are saved as a workbook whose dates are text', async ({ page, open }) => {
  await open('/print?what=holidays&year=2082');
  const [{ rows }] = await savedSheets(page);
  expect(rows[1].slice(0, 3)).toEqual(['2082-01-01', '2025-04-14', 'Monday']);
});
