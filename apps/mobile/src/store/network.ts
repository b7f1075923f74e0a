import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

// Left on, NetInfo would ask a Google address whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useNetwork = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

// Unknown is not offline.
NetInfo.addEventListener(({ isConnected }) => useNetwork.setState({ isOnline: isConnected !== false }));

export const isOnline = (): boolean => useNetwork.getState().isOnline;
export const useIsOnline = (): boolean => useNetwork((state) => state.isOnline);
