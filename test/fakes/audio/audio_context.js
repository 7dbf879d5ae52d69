import {readM4aHeader} from '../../../src/formats/recordings/m4a';

const ENCODER_PADDING_FRAME_COUNT = 1024;

export async function readFileHeader(volume, path) {
  const bytes = await volume.readFile(path);
  return readM4aHeader({
    size: bytes.length,
    readBytes: (position, length) => bytes.slice(position, position + length),
  });
}

export function parseFileUrl(url) {
  if (!url.startsWith('file://')) {
    throw new Error(`url must start with file://, received ${url}`);
  }
  return decodeURIComponent(url.slice('file://'.length));
}

function createBuffer(numberOfChannels, length, sampleRate) {
  const channels = Array.from(
    {length: numberOfChannels},
    () => new Float32Array(length),
  );
  return {
    numberOfChannels,
    length,
    sampleRate,
    duration: length / sampleRate,
    getChannelData: index => channels[index],
  };
}

/** Decodes every file to a loud first half and a silent second half. */
export async function decodeFakeAudio(volume, url, sampleRate) {
  const {durationMs} = await readFileHeader(volume, parseFileUrl(url));
  const frameCount = Math.round((durationMs * sampleRate) / 1000);
  const length = frameCount + ENCODER_PADDING_FRAME_COUNT;
  const buffer = createBuffer(1, length, sampleRate);
  buffer.getChannelData(0).fill(0.5, 0, frameCount / 2);
  return buffer;
}

function createParam(value) {
  const ignoreAutomation = () => {};
  return {
    value,
    setValueAtTime: ignoreAutomation,
    setTargetAtTime: ignoreAutomation,
    linearRampToValueAtTime: ignoreAutomation,
    exponentialRampToValueAtTime: ignoreAutomation,
    cancelScheduledValues: ignoreAutomation,
  };
}

function createNode(properties) {
  return {
    output: null,
    connect(node) {
      this.output = node;
      return node;
    },
    disconnect() {
      this.output = null;
    },
    ...properties,
  };
}

function createSource(context) {
  return createNode({
    buffer: null,
    loop: false,
    playbackRate: createParam(1),
    detune: createParam(0),
    startTime: null,
    stopTime: Infinity,
    start(when = 0, offset = 0) {
      if (this.startTime !== null) {
        throw new Error('Cannot call start more than once');
      }
      this.startTime = Math.max(when, context.currentTime);
      this.offset = offset;
      context.sources.push(this);
    },
    stop(when = 0) {
      if (this.startTime === null) {
        throw new Error('Cannot call stop without calling start first');
      }
      this.stopTime = when;
    },
  });
}

function isSourceSounding(source, time) {
  if (!source.output || !source.buffer) {
    return false;
  }
  const {startTime, stopTime, loop, buffer, offset} = source;
  const endTime = loop ? Infinity : startTime + buffer.duration - offset;
  return time >= startTime && time < Math.min(stopTime, endTime);
}

/**
 * Returns a fake of audio-api's AudioContext class that follows Date.now() and
 * renders nothing. `sources` lists the started sources of an instance, and
 * `instances` the contexts of the class.
 */
export function createFakeAudioContextClass({session}) {
  const instances = [];
  return class FakeAudioContext {
    static instances = instances;
    state = 'suspended';
    destination = createNode();
    sources = [];
    elapsedMs = 0;
    isDisconnected = false;

    constructor({sampleRate = 48000} = {}) {
      this.sampleRate = sampleRate;
      instances.push(this);
    }

    get currentTime() {
      const isRunning = this.state === 'running';
      const runningMs = isRunning ? Date.now() - this.resumedAt : 0;
      return (this.elapsedMs + runningMs) / 1000;
    }

    /** The sources that a listener would hear now. */
    get soundingSources() {
      return this.state === 'running' && session.isActive
        ? this.sources.filter(each => isSourceSounding(each, this.currentTime))
        : [];
    }

    async resume() {
      if (this.isDisconnected) {
        throw new Error('Failed to resume audio context.');
      }
      if (this.state !== 'running') {
        session.activateIfNeeded();
        this.resumedAt = Date.now();
        this.state = 'running';
      }
    }

    async suspend() {
      this.elapsedMs = this.currentTime * 1000;
      this.state = 'suspended';
    }

    async close() {
      this.state = 'closed';
    }

    createBuffer = createBuffer;

    createBufferSource() {
      return createSource(this);
    }

    createGain() {
      return createNode({gain: createParam(1)});
    }
  };
}
