/** A script's own rejection would otherwise be noted as the running app's, and end the run quietly. */
export function exitWithFailure(error) {
  console.error(error);
  process.exit(1);
}
