const NOTE_FREQUENCIES_HZ = [784, 988, 1319]
const NOTE_SECONDS = 0.16

let audioContext: AudioContext | undefined

/** Browsers allow sound only after the user has interacted with the page. */
export function playChime(): void {
  if (!navigator.userActivation.hasBeenActive) {
    return
  }
  const context = (audioContext ??= new AudioContext())
  const gain = new GainNode(context, { gain: 0.3 })
  gain.connect(context.destination)

  NOTE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = context.currentTime + index * NOTE_SECONDS
    const oscillator = new OscillatorNode(context, { frequency })
    oscillator.connect(gain)
    oscillator.start(startTime)
    oscillator.stop(startTime + NOTE_SECONDS)
  })
}
