// The web app comes from the server, and so takes the server's area bundle.
export const embeddedAreasHash: string | null = null;

export async function readEmbeddedAreas(): Promise<string | null> {
  return null;
}
