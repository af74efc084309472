import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { SignaturePad } from './SignaturePad';

import { injectJavaScript } from '@test/native/webView';

jest.mock('react-native-webview', () => require('@test/native/webView'));

function layOutPad(width, height) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height } } });
}

function postMessage(data) {
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
}

function postPointGroups(...pointGroups) {
  const groups = pointGroups.map((points) => ({
    color: '#000000',
    points: points.map(([x, y]) => ({ x, y, time: 1 })),
  }));
  postMessage(JSON.stringify(groups));
}

function renderPad() {
  const props = { ref: createRef(), onChange: jest.fn() };
  render(<SignaturePad penColor="#000000" backgroundColor="#FFFFFF" {...props} />);
  layOutPad(320.4, 200);
  return props;
}

it.each(['END', 'CLEAR'])('requests the point groups after the message %s', (message) => {
  renderPad();

  postMessage(message);

  expect(injectJavaScript).toHaveBeenCalledWith('getData();true;');
});

it('requests the point groups after the WebView reloads', () => {
  renderPad();

  fireEvent(screen.getByTestId('web-view'), 'loadEnd');

  expect(injectJavaScript).toHaveBeenCalledWith('getData();true;');
});

it('reports a stroke per point group with the canvas size', () => {
  const { onChange } = renderPad();

  postPointGroups([[1, 2]], [[3, 4]]);

  expect(onChange).toHaveBeenCalledWith({
    strokes: [[{ x: 1, y: 2 }], [{ x: 3, y: 4 }]],
    width: 320,
    height: 200,
  });
});

it('clamps a point outside the pad to its edge', () => {
  const { onChange } = renderPad();

  postPointGroups([[-12, 260]]);

  expect(onChange.mock.lastCall[0].strokes).toEqual([[{ x: 0, y: 200 }]]);
});

it('keeps earlier strokes inside the canvas after the pad shrinks', () => {
  const { onChange } = renderPad();
  layOutPad(320, 90);

  postPointGroups([[10, 180]]);

  expect(onChange.mock.lastCall[0]).toMatchObject({ strokes: [[{ x: 10, y: 180 }]], height: 200 });
});

it('clears the canvas', () => {
  renderPad().ref.current.clear();

  expect(injectJavaScript).toHaveBeenCalledWith('clearSignature();true;');
});
