import { fireEvent, render, screen } from '@testing-library/react-native';

import { ReportPreview } from './report-preview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(onError = jest.fn()) {
  render(<ReportPreview html="<p>A 1</p>" viewportWidth={833} label="Preview" onError={onError} />);
  return screen.getByLabelText('Preview');
}

test('loads the HTML with JavaScript disabled', () => {
  expect(renderWebView().props).toMatchObject({ source: { html: '<p>A 1</p>' }, javaScriptEnabled: false });
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'calls onError on %s',
  (eventName) => {
    const onError = jest.fn();
    fireEvent(renderWebView(onError), eventName);
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
