/** Waits until `operation` settles or `budgetMs` has passed. The operation is not cancelled. */
export async function waitWithinBudget(operation: Promise<unknown>, budgetMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, budgetMs);
  });
  await Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}
