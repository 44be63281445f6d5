import { FUEL_KEY, TOKEN } from '../support/providerServer';
import { flatPrices } from '../support/records';

export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

export async function connect({ phone, providers }, vehicles) {
  providers.reset({ vehicles, prices: flatPrices(3.5, Date.now()) });
  await phone.verify(TOKEN, FUEL_KEY);
  await phone.chooseAllVehicles();
}
