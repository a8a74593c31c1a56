/** For tidying that the next start repeats, so that its failure need not fail the user's action. */
export async function bestEffort(work: () => Promise<unknown>): Promise<void> {
  await work().catch(() => undefined);
}
