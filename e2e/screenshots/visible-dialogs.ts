/**
 * Runs in the page. Returns the name of each dialog that has text in the viewport. The dialog's own box proves
 * nothing: a sheet's box covers the window even while its content is below it.
 */
export function listVisibleDialogs(): string[] {
  return [...document.querySelectorAll('[role="dialog"], [role="alertdialog"]')]
    .filter((dialog) =>
      [...dialog.querySelectorAll('[dir="auto"]')].some((text) => {
        const { top, bottom, height } = text.getBoundingClientRect();
        return height > 0 && top >= 0 && bottom <= window.innerHeight;
      }),
    )
    .map((dialog) => dialog.getAttribute('aria-label') ?? 'unnamed dialog');
}
