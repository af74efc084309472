import axios from 'axios';

import { devToolsUrl } from '../addresses';

export const printer = {
  // A page cannot print itself to bytes, so the dev tools service does it in Chromium.
  async printToPdf(html, paper) {
    const response = await axios.post(
      `${devToolsUrl}/pdf`,
      { html, paper },
      { responseType: 'arraybuffer' },
    );
    return new Uint8Array(response.data);
  },
};
