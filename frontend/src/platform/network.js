import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // iOS has no native reachability check, and NetInfo's default probe goes to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return { subscribe };
}

/** Reports the current state, then each change. A state that is still unknown counts as online. */
function subscribe(listener) {
  let wasOnline;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
}
