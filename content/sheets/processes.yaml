title: Ordered processes
summary: The sequences behind questions that ask what to do first or next.
groups:
  - heading: Incident response
    ordered: true
    source: NIST SP 800-61 Rev. 2, sections 3.1 to 3.4
    rows:
      - term: Preparation
        detail: Write the plan, train the team and have tools and contacts ready.
      - term: Detection
        detail: Notice the signs of an incident in alerts, logs and user reports.
      - term: Analysis
        detail: Confirm that it is real, then work out its scope and priority.
      - term: Containment
        detail: Stop the spread, for example by isolating a host, and preserve the evidence.
      - term: Eradication
        detail: Remove the malware, the attacker's accounts and the weakness that let them in.
      - term: Recovery
        detail: Restore clean systems to service and watch for the attacker's return.
      - term: Lessons learned
        detail: Review what happened, and improve the controls and the plan.

  - heading: Order of volatility
    ordered: true
    rows:
      - term: CPU registers and cache
        detail: Collect the shortest-lived evidence first. These change with every instruction.
      - term: RAM
        detail: Processes, connections, the ARP cache and keys in memory vanish at power-off.
      - term: Swap and temporary files
        detail: They are soon overwritten, and a restart may clear them.
      - term: Disk
        detail: Files survive a shutdown, and deleted ones remain until their space is reused or trimmed.
      - term: Remote logs
        detail: Other systems keep them until their retention period ends.
      - term: Backups and archives
        detail: They last for months or years, so they can wait.

  - heading: Digital forensics
    ordered: true
    source: NIST SP 800-86, sections 3.1 to 3.4
    rows:
      - term: Collection
        detail: Find the sources, copy them, verify the copies by hash and begin the chain of custody.
      - term: Examination
        detail: Pull the relevant data out of the copies.
      - term: Analysis
        detail: Connect people, places and events to reach a conclusion.
      - term: Reporting
        detail: Present the findings, the method and any other plausible explanation.

  - heading: Change management
    ordered: true
    source: NIST SP 800-128, section 3.3.2
    rows:
      - term: Request
        detail: Record what will change and why.
      - term: Analyze the impact
        detail: Work out what the change could break or expose.
      - term: Test
        detail: Try it outside production, so that the approvers can see results.
      - term: Approve
        detail: The change board weighs the impact, the test results and the backout plan.
      - term: Implement
        detail: Make the change in its maintenance window and update the documentation.
      - term: Verify and close
        detail: Confirm that it works and that security is intact before closing the request.

  - heading: Vulnerability management
    ordered: true
    rows:
      - term: Identify
        detail: Find weaknesses through scans, tests, threat feeds and disclosures.
      - term: Analyze
        detail: Rule out false positives, then rank the rest by severity, exposure and business impact.
      - term: Respond
        detail: Patch, segment, add a compensating control or record an exception.
      - term: Validate
        detail: Rescan to prove that the fix took effect.
      - term: Report
        detail: Tell owners and leaders what was fixed and what risk remains.

  - heading: Risk management
    ordered: true
    rows:
      - term: Identify
        detail: List what could harm which assets, and enter each risk in the register.
      - term: Analyze
        detail: Estimate likelihood and impact, in ratings or in money.
      - term: Prioritize
        detail: Compare each risk with what the organization is willing to bear.
      - term: Respond
        detail: Mitigate, transfer, avoid or accept it.
      - term: Monitor and report
        detail: Track the risk that remains, and reassess it when conditions change.

  - heading: Contingency planning
    ordered: true
    source: NIST SP 800-34 Rev. 1, chapter 3
    rows:
      - term: Set the policy
        detail: Management gives the work its authority and scope.
      - term: Conduct the BIA
        detail: Find the critical processes and set their recovery targets.
      - term: Identify preventive controls
        detail: Head off the outages that can be avoided, as a UPS does.
      - term: Choose recovery strategies
        detail: Pick backups and alternate sites that meet the targets.
      - term: Write the plan
        detail: Set down who does what, and in which order.
      - term: Test, train and exercise
        detail: Find the gaps before a real outage does.
      - term: Maintain the plan
        detail: Update it as systems and people change.

  - heading: Penetration test
    ordered: true
    source: NIST SP 800-115, section 5.2.1
    rows:
      - term: Planning
        detail: Agree on goals and rules of engagement, and get written approval.
      - term: Discovery
        detail: Gather information, scan the targets and look for their vulnerabilities.
      - term: Attack
        detail: Exploit them to gain access and raise privileges. New access often leads back to discovery.
      - term: Reporting
        detail: Describe each finding, its risk and how to fix it.

  - heading: Getting a certificate
    ordered: true
    rows:
      - term: Generate a key pair
        detail: The private key stays with its owner and is never sent to the CA.
      - term: Submit a CSR
        detail: It carries the public key and the names, and is signed with the private key.
      - term: Pass validation
        detail: The CA, or its registration authority, checks the applicant's identity or control of the domain.
      - term: Receive the certificate
        detail: The CA signs it with its own private key.
      - term: Install it
        detail: Serve it with the intermediate certificates that link it to a trusted root.
      - term: Renew or revoke
        detail: Replace it before it expires, and revoke it at once if the private key leaks.
