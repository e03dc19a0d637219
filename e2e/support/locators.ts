import type { Page } from '@playwright/test';

// Earlier screens stay mounted under the current one, so the last match is the current screen's.

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}
