import type { WeightUnit } from '@/domain/weight';
import type { LiveCheckCommand, LiveCheckEvent } from '@/network/generated';
import { connectSocket, type SocketConnection } from '@/network/socket';

export function connectLiveCheck(
  petId: string,
  weightUnit: WeightUnit,
  onMessage: (event: LiveCheckEvent) => void,
  onDisconnect: () => void,
): SocketConnection<LiveCheckCommand> {
  const path = `/pets/${petId}/live-check?weightUnit=${weightUnit}`;
  return connectSocket({ path, onMessage, onDisconnect });
}
