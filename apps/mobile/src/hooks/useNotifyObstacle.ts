import { hasBackend } from '@/services/backend';
import { usePermission } from '@/store/device';
import { useFollows } from '@/store/follows';

/** Why no follow can have notifications just now, if anything. */
export function useNotifyObstacle(): 'no-server' | 'denied' | 'switched-off' | null {
  const permission = usePermission();
  const isSwitchedOn = useFollows((follows) => follows.notificationsOn);
  if (!hasBackend) return 'no-server';
  if (permission === 'denied') return 'denied';
  return isSwitchedOn ? null : 'switched-off';
}
