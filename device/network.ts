import NetInfo from '@react-native-community/netinfo';

/** Reports whether our server can be reached, until the returned function is called. */
export function watchOnline(apiUrl: string, onChange: (online: boolean) => void): () => void {
  // Left alone, NetInfo probes a third party's host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/ping`,
    // A proxy's 502 proves that the internet is there, and each screen reports the server's trouble itself.
    reachabilityTest: async ({ status }) => status === 204 || status >= 500,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}
