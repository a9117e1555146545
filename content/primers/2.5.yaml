summary: Mitigations make an attack less likely to work, or less harmful when it does. The exam describes a weakness and asks which technique answers it most directly.
sections:
  - heading: Remove the weakness
    body:
      - The surest mitigation leaves nothing to attack. Patching replaces flawed code, and is finished only when the fix is verified as running. Decommissioning retires a system that nobody needs, along with its accounts, DNS records and data. Both beat any control that merely shields a flaw.
  - heading: Limit the spread
    body:
      - Assume that something will be compromised. Segmentation divides the network and filters between the parts, which hinders lateral movement, an intruder's progress from one host to the next. Isolation cuts one system off altogether.
      - Access control lists (ACLs) and permissions say who may reach what; a router ACL is read from the top, stops at the first match and ends in an implicit deny. Least privilege gives each account only what its job needs, so a stolen one is worth less. Encryption keeps data unreadable after the other barriers fail.
  - heading: Harden each host
    body:
      - Hardening shrinks the attack surface of a single machine. Change default passwords, disable unused ports and protocols, and remove software that its role does not need.
      - Then add defenses that travel with it. Full-disk encryption protects a lost device (keep its recovery key centrally), a host-based firewall filters its connections, a host-based intrusion prevention system (HIPS) blocks malicious actions, and endpoint detection and response (EDR) records behavior so that analysts can trace and contain an attack.
      - An application allow list lets only approved programs start, so it stops malware that nobody has seen before.
  - heading: Keep it that way
    body:
      - Settings drift as people make small changes. Configuration enforcement compares systems with their baseline and restores it automatically. Monitoring blocks nothing, but it shortens the time that an intruder goes unnoticed, provided logs are sent somewhere the intruder cannot erase them.
contrasts:
  - heading: Segment, isolate or retire?
    terms:
      - term: Segmentation
        cue: The systems still need some traffic between them.
      - term: Isolation
        cue: The system must keep running but is too risky to talk to others.
      - term: Decommissioning
        cue: Nobody needs the system anymore.
  - heading: Which host control?
    terms:
      - term: Host-based firewall
        cue: Decides which connections get in or out.
      - term: Application allow list
        cue: Decides which programs may start.
      - term: HIPS
        cue: Stops a malicious action as it happens; a HIDS only alerts.
      - term: EDR
        cue: Records process behavior for investigation and response.
  - heading: Least what?
    terms:
      - term: Least privilege
        cue: Fewest rights for an account.
      - term: Least functionality
        cue: Fewest programs and services on a system.
sources:
  - NIST SP 800-53 Rev. 5, AC-6
  - NIST SP 800-53 Rev. 5, CM-7
  - NIST SP 800-53 Rev. 5, SC-7
