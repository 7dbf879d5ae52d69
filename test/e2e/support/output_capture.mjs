/**
 * Runs in the page. Resolves to {input, frames}: whatever is connected to
 * `input` arrives in `frames`, captured on the audio thread with no frame lost.
 */
export async function createOutputCapture(context) {
  const processorSource = `registerProcessor('capture', class extends AudioWorkletProcessor {
    process([input]) {
      this.port.postMessage(input[0] ?? new Float32Array(128));
      return true;
    }
  });`;
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(processorSource)}`,
  );
  const input = new window.AudioWorkletNode(context, 'capture');
  const frames = [];
  input.port.onmessage = ({data}) => frames.push(...data);
  input.connect(context.destination);
  return {input, frames};
}
