import ProviderError from '@/api/ProviderError';
import { TESSIE } from '@/api/vehicleSource';

export async function requireToken(secrets) {
  const token = await secrets.get('vehicleToken');
  if (token === null) {
    throw new ProviderError(
      TESSIE,
      'unauthorized',
      'needs a token, and none is saved',
      { lacksToken: true },
    );
  }
  return token;
}

export const openVehicleSource = async ({ secrets, sources }, signal) =>
  sources.vehicles(await requireToken(secrets), signal);
