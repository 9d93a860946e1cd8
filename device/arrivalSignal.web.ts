const NOTES_HZ = [784, 1047];
const NOTE_GAP_S = 0.11;
const NOTE_LENGTH_S = 0.35;

let speaker: AudioContext | undefined;

/** A soft two-note chime. A browser keeps a page silent until it has been clicked once. */
export function signalArrival(): void {
  if (navigator.userActivation?.hasBeenActive === false) return;
  const audio = (speaker ??= new AudioContext());
  void audio.resume();
  NOTES_HZ.forEach((frequency, index) => {
    const from = audio.currentTime + index * NOTE_GAP_S;
    const tone = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.2, from).exponentialRampToValueAtTime(0.001, from + NOTE_LENGTH_S);
    tone.connect(volume).connect(audio.destination);
    tone.start(from);
    tone.stop(from + NOTE_LENGTH_S);
  });
}
