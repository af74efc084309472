export function getButton(page, name) {
  return page.getByRole('button', { name });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Screens lower in the stack stay in the page, so text is matched only where it is shown. */
export function getShownText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getNotesField(page) {
  return page.getByRole('textbox', { name: 'Notes' });
}
