import ProviderError from '@/api/ProviderError';
import { TESSIE } from '@/api/vehicleSource';

export async function openVehicleSource({ secrets, sources }, signal) {
  const token = await secrets.get('vehicleToken');
  if (token === null) {
    throw new ProviderError(
      TESSIE,
      'unauthorized',
      'needs a token, and none is saved',
    );
  }
  return sources.vehicles(token, signal);
}
