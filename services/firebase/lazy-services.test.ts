import { createLazyServices } from './lazy-services';

test('the client is not loaded before its first use', () => {
  const loadClient = jest.fn();
  createLazyServices(loadClient);
  expect(loadClient).not.toHaveBeenCalled();
});

test('sync and the receipt check share one client', async () => {
  const loadClient = jest.fn(async () => ({ checkReceipt: jest.fn() }));
  const { cloud, receiptCheck } = createLazyServices(loadClient);
  await Promise.all([cloud(), receiptCheck('receipt')]);
  expect(loadClient).toHaveBeenCalledTimes(1);
});

test('a failed load is retried', async () => {
  const { cloud } = createLazyServices(
    jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('client'),
  );
  await expect(cloud()).rejects.toThrow('failed');
  expect(await cloud()).toBe('client');
});
