import { DOUBLE_TAP_MS } from '@/components/common/singleTap';

const PHONE = { width: 390, height: 844 };

/** A fresh phone-sized page with empty storage, and short ways to use it. */
export async function openPhone(browser, url, options = {}) {
  const context = await browser.newContext({
    viewport: PHONE,
    timezoneId: 'America/Los_Angeles',
    ...options,
  });
  const page = await context.newPage();
  const phone = { page, context, requests: [], consoleLines: [], errors: [] };
  context.on('request', request => phone.requests.push(request));
  page.on('pageerror', error => phone.errors.push(error.message));
  page.on('console', line => {
    phone.consoleLines.push(line.text());
    if (line.type() === 'error') {
      phone.errors.push(line.text());
    }
  });
  page.setDefaultTimeout(30000);
  await page.goto(url);

  const onTop = locator => locator.filter({ visible: true }).last();
  const exactly = name => ({ name, exact: typeof name === 'string' });
  // Without the pause, the next tap nearby would count as a double tap.
  async function press(locator) {
    await locator.click();
    await page.waitForTimeout(DOUBLE_TAP_MS);
  }
  return Object.assign(phone, {
    press,
    tap: (name, role = 'button') =>
      press(onTop(page.getByRole(role, exactly(name)))),
    tapFirst: name => press(page.getByRole('button', exactly(name)).first()),
    tab: name => press(page.getByLabel(`${name} tab`)),
    type: (label, text) =>
      onTop(page.getByRole('textbox', exactly(label))).fill(text),
    see: text => onTop(page.getByText(text)).waitFor(),
    synced: () => onTop(page.getByLabel(/^Sync now\. Last synced/)).waitFor(),
    async verify(token, fuelKey) {
      await phone.type('Tessie token', token);
      await phone.type('EIA key', fuelKey);
      await phone.tap('Verify');
    },
    async typeTwoPriceRate(price, cheaper) {
      await phone.type('Dollars per kWh', price);
      await phone.tap('Add a time window');
      await phone.type('Window 1, Dollars per kWh', cheaper.price);
      await phone.type('Window 1, From', cheaper.from);
      await phone.type('Window 1, To', cheaper.to);
    },
    async chooseAllVehicles() {
      await phone.see('Choose vehicles');
      for (const box of await page.getByRole('checkbox').all()) {
        if (!(await box.isChecked())) {
          await press(box);
        }
      }
      await phone.tap('Save');
      await phone.synced();
    },
    async trySample() {
      await phone.tap('Try with sample data');
      await phone.synced();
    },
  });
}
