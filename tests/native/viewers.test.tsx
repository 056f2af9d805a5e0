import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PdfView } from '@/lib/device/pdf-view';
import { ZoomView } from '@/lib/device/zoom-view';

function Zoomable() {
  const [zoom, setZoom] = useState(1);
  return <ZoomView zoom={zoom} onZoom={setZoom} />;
}

const content = () => screen.getByTestId('zoomed-content');
const placed = (x, y, scale) => ({ transform: [{ translateX: x }, { translateY: y }, { scale }] });
const gesture = (id, events) =>
  act(async () => {
    // The gesture handler takes its new callbacks a tick after each render.
    await new Promise(setImmediate);
    fireGestureHandler(getByGestureTestId(id), events);
  });
const doubleTap = (point) =>
  gesture(
    'double-tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );

describe('zooming an image', () => {
  beforeEach(() => {
    render(<Zoomable />);
    fireEvent(content(), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  });

  it('follows a pinch around the fingers', async () => {
    const fingers = { focalX: 100, focalY: 400 };
    await gesture('pinch', [
      { state: State.BEGAN, scale: 1, ...fingers },
      { state: State.ACTIVE, scale: 1, ...fingers },
      { state: State.ACTIVE, scale: 2, ...fingers },
      { state: State.END, scale: 2, ...fingers },
    ]);
    expect(content()).toHaveStyle(placed(100, 0, 2));
  });

  it('goes in and back out on double taps', async () => {
    await doubleTap({ x: 200, y: 200 });
    expect(content()).toHaveStyle(placed(0, 300, 2.5));
    await doubleTap({ x: 200, y: 400 });
    expect(content()).toHaveStyle({ transform: [expect.anything(), expect.anything(), { scale: 1 }] });
  });
});

it("reports a PDF's pages, and tells a password from other failures", () => {
  const [onLoad, onError] = [jest.fn(), jest.fn()];
  render(
    <PdfView uri="file:///cache/a.pdf" label="Comprovante" zoom={1} onLoad={onLoad} onError={onError} />,
  );
  const pdf = screen.UNSAFE_getByType('Pdf');

  fireEvent(pdf, 'loadComplete', 4, '/cache/a.pdf', { width: 595, height: 842 });
  pdf.props.onError(new Error('Password required or incorrect password.'));
  pdf.props.onError(new Error('Load pdf failed.'));
  expect(onLoad.mock.calls).toEqual([[4]]);
  expect(onError.mock.calls).toEqual([['password'], ['unreadable']]);
});
