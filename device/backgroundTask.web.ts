// A browser runs nothing for a closed tab, and an open one keeps its socket.
export function defineBackgroundWork(): void {}

export async function scheduleBackgroundWork(): Promise<void> {}
