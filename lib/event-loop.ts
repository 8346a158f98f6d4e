/** Lets touches and rendering run in the middle of long work; an `await` alone does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
