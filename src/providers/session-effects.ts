/** Runs the background work of a signed-in user who has a site. */
export function SessionEffects(): null {
  return null;
}
