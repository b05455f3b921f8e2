const CONTROL_SELECTOR = 'input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** Describes each exposed control that has no name, no state or a target under 44 points. */
export function findInaccessibleControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .flatMap((control) => {
        const { role, offsetWidth, offsetHeight } = control;
        const name = control.ariaLabel ?? control.textContent.replace(/\p{Private_Use}/gu, '');
        if (!name) return [`${role} has no name`];
        if (['checkbox', 'radio', 'switch'].includes(role) && control.ariaChecked === null)
          return [`${name} has no state`];
        return Math.min(offsetWidth, offsetHeight) < 44 ? [`${name} is ${offsetWidth}x${offsetHeight}`] : [];
      }),
  );
}
