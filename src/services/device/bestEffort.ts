/**
 * Runs something that the pump can do without, such as a sound, a vibration or a wake lock. A
 * failure is dropped: the learner can do nothing about it, and it must not break a session.
 */
export async function bestEffort(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch {
    // Dropped on purpose.
  }
}
