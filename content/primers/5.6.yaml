summary: An awareness program teaches people to notice trouble and report it. Questions usually describe a situation and ask what the user, or the program, should do next.
sections:
  - heading: Phishing
    body:
      - Warning signs include urgency, a Reply-To address that differs from the sender, and a link whose hostname ends in the wrong domain. HTTPS does not show that a site is honest.
      - Users should report a suspicious message instead of deleting or forwarding it. Analysts then block it, purge other copies and find out who clicked. Simulated campaigns measure real behavior, and a click should lead to coaching, because punishment stops people from reporting.
  - heading: Everyday habits
    body:
      - Verify unusual requests through a channel that you already trust. Deny and report multifactor authentication (MFA) prompts that you did not start. Use a password manager, hand in found drives and cables, send strangers to reception and use the company VPN on public Wi-Fi.
      - Report signs of insider threat confidentially, without confronting anyone. Operational security means not giving away small details that an attacker could piece together. The handbook keeps all of this in one place.
  - heading: Noticing what is off
    body:
      - Staff know what normal looks like in their own corner of the business, so they often spot anomalous behavior before a tool does. The cause decides the remedy. Shortcuts call for an easier secure route, mistakes call for safety nets, and unexplained activity calls for investigation.
  - heading: Running the program
    body:
      - Development starts by assessing who faces which risks, then adds role-based material to a common core. Execution works best as short, frequent lessons that begin at hiring.
      - An initial measurement sets the baseline, and recurring ones show the trend. Compare rates rather than counts, and watch reports as well as clicks. Course completion alone does not show that behavior changed.
contrasts:
  - heading: Which kind of anomalous behavior?
    terms:
      - term: Risky
        cue: A knowing shortcut, with no wish to do harm.
      - term: Unexpected
        cue: A break from the normal pattern, with the cause still unknown.
      - term: Unintentional
        cue: An honest mistake.
  - heading: Which measure?
    terms:
      - term: Click rate
        cue: The share who took the bait. It should fall.
      - term: Report rate
        cue: The share who raised the alarm. It should rise.
      - term: Completion rate
        cue: The share who finished the course. It proves only attendance.
sources:
  - NIST SP 800-50 Rev. 1, section 2.7.2
  - NIST SP 800-53 Rev. 5, AT-2
