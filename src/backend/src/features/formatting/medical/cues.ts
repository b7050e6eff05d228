/** The phrases that show what a sentence of an appointment is for. None of them reaches the draft. */
export type MedicalCues = {
  /** Words that carry nothing, such as "okay". */
  courtesy: RegExp
  /** Words that carry nothing, unless they answer a question. */
  assent: RegExp
  /** Greetings, identity checks and the running of the appointment. */
  formality: RegExp
  /** Asks why the patient has come, or tells it. */
  reason: RegExp
  /** Opens a question, whatever mark the recogniser gave it. */
  prompt: RegExp
  /** Turns a statement into a question that needs no answer. */
  tag: RegExp
  /** The clinician's assessment, advice and next steps. */
  plan: RegExp
  /** Opens a sentence with "if". */
  condition: RegExp
  /** A question that the patient would ask. */
  patientQuestion: RegExp
}
