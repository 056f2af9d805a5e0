import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// React Native's own XMLHttpRequest and FormData run here; only the native networking module is a mock.
const { transport } = jest.requireActual('@/lib/api/transport');
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

function send(request) {
  const sent = {};
  NativeModules.Networking.sendRequest.mockImplementation((...args) => {
    if (Platform.OS === 'ios') {
      Object.assign(sent, { id: 7, data: args[0].data });
      args[1](sent.id);
    } else Object.assign(sent, { id: args[2], data: args[4] });
  });
  const answer = transport({
    method: 'POST',
    url: 'http://server.test/receipts',
    headers: {},
    signal: new AbortController().signal,
    onProgress() {},
    ...request,
  });
  return {
    answer,
    data: sent.data,
    emit: (event, ...args) => DeviceEventEmitter.emit(event, [sent.id, ...args]),
  };
}

test('an upload names each charge, streams the file from its uri and reports progress', async () => {
  const onProgress = jest.fn();
  const file = { uri: 'file:///cache/receipt.jpg', name: 'receipt.jpg', type: 'image/jpeg' };
  const { answer, data, emit } = send({
    body: {
      fields: [
        ['chargeId', 'a'],
        ['chargeId', 'b'],
      ],
      file,
    },
    onProgress,
  });
  expect(data.formData).toMatchObject([
    { fieldName: 'chargeId', string: 'a' },
    { fieldName: 'chargeId', string: 'b' },
    { fieldName: 'file', uri: file.uri },
  ]);

  emit('didSendNetworkData', 250, 1_000);
  expect(onProgress).toHaveBeenCalledWith(0.25);
  emit('didReceiveNetworkResponse', 200, { 'Content-Type': 'application/json' }, '');
  emit('didReceiveNetworkIncrementalData', '{}', 2, 2);
  emit('didCompleteNetworkResponse', '', false);
  const { status, header, body } = await answer;
  expect([status, header('content-type'), body]).toEqual([200, 'application/json', '{}']);
});

test('a download arrives as bytes', async () => {
  const { answer, emit } = send({ method: 'GET', binary: true });
  emit('didReceiveNetworkResponse', 200, {}, '');
  emit('didReceiveNetworkData', 'AAH/');
  emit('didCompleteNetworkResponse', '', false);
  expect([...new Uint8Array((await answer).body)]).toEqual([0, 1, 255]);
});

test('a network failure and an abort both reject', async () => {
  const failed = send({ body: '{}' });
  failed.emit('didCompleteNetworkResponse', 'The Internet connection appears to be offline.', false);
  await expect(failed.answer).rejects.toThrow('No answer');

  const stop = new AbortController();
  const aborted = send({ body: '{}', signal: stop.signal });
  stop.abort();
  await expect(aborted.answer).rejects.toThrow('No answer');
  expect(NativeModules.Networking.abortRequest).toHaveBeenCalled();
});
