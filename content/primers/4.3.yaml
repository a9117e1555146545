summary: Vulnerability management is a loop. You find weaknesses, decide which matter, deal with them, prove that the fix worked and report what remains.
sections:
  - heading: Finding weaknesses
    body:
      - A vulnerability scan checks hosts for known flaws, and sees far more when it has credentials. Static analysis reads code, dynamic analysis tests it while it runs, and package monitoring watches the libraries it imports.
      - A penetration test exploits flaws to prove their impact, while an audit finds gaps in how people work. Outsiders help through responsible disclosure, and a bug bounty pays them for each valid finding.
  - heading: Learning from others
    body:
      - Threat feeds tell you what attackers are using. OSINT is public and free, proprietary feeds are sold, information-sharing organizations pool what one sector sees, and the dark web shows what has already been stolen. STIX is the format for this intelligence, and TAXII delivers it.
  - heading: Deciding what matters
    body:
      - Confirm each finding first. A CVE identifier names the flaw, and CVSS rates its severity from 0 to 10, with High starting at 7.0 and Critical at 9.0.
      - Severity is not risk. Ask whether attackers can reach the system, whether they are exploiting the flaw, and what a failure would do to your organization. CVSS environmental metrics capture such local facts. Exposure factor is the percentage of an asset's value that one event would destroy, and risk tolerance sets how long a finding may stay open.
  - heading: Responding and proving it
    body:
      - A patch removes the flaw, and is tested in staging first. When you cannot patch, segment the system or add a compensating control, such as a WAF rule, and have the risk owner approve an exception with an expiration date. Insurance moves part of the cost and fixes nothing.
      - Rescan before closing a ticket. Report details to engineers and an executive summary to leaders.
contrasts:
  - heading: Which kind of result?
    terms:
      - term: False positive
        cue: The tool reports a flaw that is not there.
      - term: False negative
        cue: The flaw is there, and the tool says nothing.
  - heading: Name or score?
    terms:
      - term: CVE
        cue: Identifies one published flaw.
      - term: CVSS
        cue: Rates how severe a flaw is.
  - heading: Which application test?
    terms:
      - term: Static analysis
        cue: Nothing runs, and the result points to a line of code.
      - term: Dynamic analysis
        cue: The program runs, and no source code is needed.
      - term: Package monitoring
        cue: The flaw is in a library that someone else wrote.
sources:
  - NIST SP 800-115, section 4.3
  - NIST SP 800-40 Rev. 4, section 2.1
