import config from '../tailwind.config';

// NativeWind starts Tailwind in the working directory, which is dev/ for the dev entry.
export default { ...config, content: config.content.files.map((pattern) => `${__dirname}/../${pattern}`) };
