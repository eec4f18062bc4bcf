const {readdirSync} = require('node:fs');

/** A layer may import only the layers listed after it. */
const LAYERS = [
  './src/navigation',
  './src/features',
  './src/shared',
  './src/store',
  './src/services',
  './src/domain',
  './src/content',
  './core',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports go one way; see docs/architecture.md.',
}));

const featureZones = readdirSync('./src/features').map(feature => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other; move shared code to src/shared.',
}));

const IMPORT_ZONES = [
  ...layerZones,
  ...featureZones,
  {
    target: LAYERS.concat('./src/App.tsx'),
    from: './src/native',
    message: 'Only entry points import device adapters.',
  },
  {
    target: ['./index.js', './src', './core', './desktop'],
    from: './dev',
    message: 'Release code does not import dev/.',
  },
  {
    target: './desktop',
    from: './src',
    message: 'Code that the phone and the companion share belongs in core/.',
  },
];

module.exports = {IMPORT_ZONES};
