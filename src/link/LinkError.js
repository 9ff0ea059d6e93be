// `reason` and `detail` are stable words for translation. The message holds nothing else, so it is safe in a crash report.
export class LinkError extends Error {
    constructor(reason, detail) {
        super(detail ? `${reason}: ${detail}` : reason);

        this.name = 'LinkError';
        this.reason = reason;
        this.detail = detail;
    }
}

// The call may or may not have reached the companion. Any other error is the companion's own answer.
export const isUnanswered = (error) => error.reason === 'linkLost' || error.reason === 'noAnswer';
