import {
  createBom,
  createShipment,
  getSalesOrder,
  listSalesOrders,
  listWorkOrders,
  releaseBom,
} from '@/services/generated';

import { createColleague } from '../support/api';
import { expect, test } from '../support/phone';
import { addLine, chooseAction, createStockedItem } from '../support/sales';

test('a salesperson takes a new customer from quote to delivery', async ({ phone, admin }) => {
  const { client } = admin;
  const pump = await createStockedItem(admin, 'Pump', { L1: '4' });
  const rotor = await createStockedItem(admin, 'Rotor');
  const bom = await createBom({ client, body: { item_id: pump.id, lines: [{ item_id: rotor.id, qty_per: '1' }] } });
  await releaseBom({ client, path: { id: bom.data.id } });
  await phone.open(await createColleague(admin, 'Sales'), 'Work');

  await test.step('add the customer and a note', async () => {
    await phone.tapText('Customers');
    await phone.tap('Add a customer');
    await phone.fill({ Name: 'Borg Marine' });
    await phone.tap('Add contact');
    await phone.fill({ 'Contact name': 'Ingrid', Phone: '+47 555 0100', Email: 'ingrid@borg.example' });
    await phone.tap('Save');
    await expect(phone.getButton('Call Ingrid')).toBeVisible();
    await phone.tap('Add a note');
    await phone.fill({ Note: 'Prefers morning deliveries.' });
    await phone.tap('Save note');
    await phone.expectText(/^Sales · /);
    await phone.expectText('Prefers morning deliveries.');
  });

  await test.step('quote 10 pumps and mail the quote', async () => {
    await phone.tap('New quote');
    await addLine(phone, 'Pump', '10');
    await phone.tap('Send quote');
    await phone.tap('Send by email');
    await phone.expectText('On its way to ingrid@borg.example.');
  });

  await test.step('accept it, reserve the stock and plan the rest', async () => {
    await phone.tap('Accept');
    await phone.fill({ 'Customer’s order number': 'PO-77' });
    await phone.tap('Create order');
    await phone.tap('Reserve stock');
    await phone.expectText('4 reserved');
    await phone.tap('Create work orders');
    await phone.expectText('6 in production');
    expect((await listWorkOrders({ client })).data.data).toMatchObject([{ qty: '6', status: 'planned' }]);
  });

  await test.step('see the delivery that the storekeeper makes', async () => {
    const [{ id } = { id: '' }] = (await listSalesOrders({ client })).data.data;
    const { lines } = (await getSalesOrder({ client, path: { id } })).data;
    const shipmentLines = lines.map((line) => ({ sales_order_line_id: line.id, qty: '4' }));
    await createShipment({ client, body: { sales_order_id: id, tracking_reference: 'TRK-1', lines: shipmentLines } });
    await phone.expectText('4 shipped');
    await phone.tapText(/^DN-/);
    await phone.expectText('TRK-1');
    await phone.tap('Back');
  });

  await test.step('amend the order to 12', async () => {
    await phone.tap('Amend order');
    await phone.fill({ 'Quantity of Pump': '12' });
    await phone.tap('Save changes');
    await phone.expectText('2 open');
  });

  await test.step('draft a second order, confirm it and cancel it', async () => {
    await phone.tapText('Borg Marine');
    await phone.tap('New order');
    await addLine(phone, 'Rotor', '3');
    await phone.tap('Save draft');
    await phone.expectText('Draft');
    await phone.tap('Confirm order');
    await phone.expectText('3 open');
    await chooseAction(phone, 'Cancel order');
    await phone.confirm('Cancel order');
    await phone.expectText('Cancelled');
    await phone.tap('Back');
  });

  await test.step('list the customer’s orders', async () => {
    await phone.tapText('Sales orders');
    await phone.expectText('Showing: Borg Marine');
    await phone.expectText('4 of 12 shipped');
    await phone.expectText('Cancelled');
  });
});
