export class Declined extends Error {
  constructor(problem, values) {
    super(problem);
    this.answer = { problem, values };
  }
}
