title: Domain 1 sample exam
free: true
items:
  - id: s-tag-incident-tickets
    objective: "1.2"
    type: match
    prompt: A freight company tags each incident ticket with the security goal that was lost. Assign the goal that each ticket most directly concerns.
    categories: [Confidentiality, Integrity, Availability, Non-repudiation]
    entries:
      - text: Address autocomplete sent the drivers' medical forms to a customer.
        category: Confidentiality
        note: The forms are intact and still on file, but someone with no right to them can now read them.
      - text: A faulty import silently turned pounds into kilograms on 900 shipping records.
        category: Integrity
        note: The records open normally but can no longer be believed, and an accident counts as much as an attack.
      - text: The domain registration lapsed, and the tracking site could not be reached for a day.
        category: Availability
        note: Nothing was seen or altered, yet customers could not use the site when they needed it.
      - text: A broker says that he never accepted a rate. The record is unaltered, but it is unsigned and nothing ties it to him.
        category: Non-repudiation
        note: The company holds no evidence that would convince a third party of who accepted the rate.
      - text: A visitor photographed a whiteboard that listed next year's contract prices.
        category: Confidentiality
        note: Disclosure needs no computer, and the prices are exposed although the whiteboard is untouched.
      - text: The only key to an encrypted archive was destroyed by mistake. The archive itself is undamaged.
        category: Availability
        note: The data remains secret and unchanged, but its rightful owners can never open it again.
    explanation: Ask what is different after the incident. If the wrong people know something, confidentiality was lost. If the data is wrong, integrity was lost, and if the right people cannot use it, availability was. Non-repudiation is missing when someone can plausibly deny an action.

  - id: s-audit-certificate-inventory
    objective: "1.4"
    type: table
    prompt: It is May 12, 2026. Company browsers trust only Corp CA and always check its current CRL. Using the certificate that each internal site presents, predict the result of visiting it.
    exhibit: |
      SITE  NAME IN CERT      ISSUER   EXPIRES     SERIAL
      hr    hr.example.com    Corp CA  2026-11-30  4A1F
      wiki  *.example.com     Corp CA  2026-06-02  51C2
      pay   bill.example.com  Corp CA  2027-01-08  5D07
      mail  mail.example.com  Corp CA  2026-04-30  3B90
      lab   lab.example.com   Test CA  2027-03-15  0C11

      Serials on the Corp CA CRL: 2E44, 4A1F, 5D70
    columns: [Result]
    rows:
      - label: hr.example.com
        cells:
          - answer: Revoked
            wrong: [Accepted, Expired, Name mismatch, Untrusted issuer]
            note: Its name and dates are fine, but its serial number appears on the revocation list.
      - label: wiki.example.com
        cells:
          - answer: Accepted
            wrong: [Revoked, Expired, Name mismatch, Untrusted issuer]
            note: The wildcard covers this host, and the certificate has three weeks left to run.
      - label: pay.example.com
        cells:
          - answer: Name mismatch
            wrong: [Accepted, Revoked, Expired, Untrusted issuer]
            note: The certificate was issued for a different host, and its serial only resembles a revoked one.
      - label: mail.example.com
        cells:
          - answer: Expired
            wrong: [Accepted, Revoked, Name mismatch, Untrusted issuer]
            note: Its validity ended on April 30, twelve days before the visit.
      - label: lab.example.com
        cells:
          - answer: Untrusted issuer
            wrong: [Accepted, Revoked, Expired, Name mismatch]
            note: Test CA is not in the browsers' trust store, so its signature counts for nothing.
    explanation: "A client accepts a certificate only when every check passes: the chain leads to a trusted root, today falls within the validity period, the name covers the host requested, and the issuer has not revoked it. One failure is enough for a warning."

  - id: s-lone-bookkeeper
    objective: "1.1"
    type: choice
    prompt: A charity's policy says that one person enters each payment and another approves it. Its smallest branch has a single bookkeeper, who must do both, and it cannot hire anyone. Which measure is the best compensating control?
    answer: Have a trustee check bank statements against invoices
    explanation: Splitting the two duties keeps one person from making a false payment unnoticed. When the split is impossible, the substitute has to address that same risk, and an independent review of what was paid does so.
    wrong:
      - option: Require MFA when the bookkeeper signs in to the bank
        note: Stronger sign-in keeps outsiders away, but the risk here is misuse by the rightful account holder.
      - option: Have the bookkeeper recheck each payment the next day
        note: A self-review may catch slips, but it puts no second person in the way of fraud.
      - option: Encrypt the drive that holds the branch's accounting records
        note: Encryption protects the books from a thief and places no limit on what the bookkeeper pays.

  - id: s-defacement-control-gap
    objective: "1.1"
    type: choice
    prompt: A city's website was defaced despite its preventive controls. Monitoring raised the alarm within a minute, but staff then spent two days rebuilding the pages by hand. The review calls for a corrective control. Which purchase best meets that recommendation?
    answer: Automated redeployment from a clean image
    explanation: Detection worked, and the two days were lost in putting things right. A corrective control acts after the event to restore normal service, as redeploying a clean copy of the site does.
    wrong:
      - option: File integrity monitoring on the web pages
        note: That is another detective control, and the city already learned of the damage in a minute.
      - option: A WAF that blocks common injection attacks
        note: Blocking attacks is preventive and would not shorten the rebuild after one gets through.
      - option: A banner warning that intruders will be prosecuted
        note: A threat of prosecution is a deterrent and repairs nothing once it has been ignored.

  - id: s-unlocked-screens
    objective: "1.1"
    type: choice
    prompt: A handbook tells employees to lock their screens when they step away. After two reminder campaigns, an audit still finds a third of unattended PCs unlocked. The security manager wants a result that does not depend on anyone's behavior. What is the best action?
    answer: Lock unattended screens through a Group Policy timeout
    explanation: The handbook is a directive control, which works only when people comply. When instruction keeps failing, back it with a technical, preventive control that the system applies every time.
    wrong:
      - option: Have employees sign the handbook every year
        note: A signature records that the rule was read and still leaves the locking to memory.
      - option: Send guards to look for unlocked screens each hour
        note: Patrols rely on people too, and they find an open screen only after it has been exposed.
      - option: Announce penalties for repeat offenders
        note: Penalties try to change behavior, which is the very thing that the manager will not rely on.

  - id: s-after-the-gap-analysis
    objective: "1.2"
    type: choice
    prompt: An insurer has compared its controls with the framework that it plans to adopt and has listed 60 unmet requirements. This year's budget will cover about 20 of them. What should the security team do next?
    answer: Rank the unmet requirements by risk and plan remediation
    explanation: A gap analysis shows the distance between the current and target states, but it does not say what to fix first. Ranking the gaps by risk turns the list into a plan and puts a limited budget where it removes the most exposure.
    wrong:
      - option: Close the 20 gaps that cost the least to fix
        note: That improves the count quickly while the most dangerous gaps may stay open.
      - option: Book the certification audit for the framework
        note: An auditor would charge to report the same 60 shortfalls that the team already knows.
      - option: Work through the requirements in their published order
        note: A framework's numbering does not reflect which weaknesses matter most to this insurer.

  - id: s-noisy-honeyfile
    objective: "1.2"
    type: choice
    prompt: A honeyfile on a finance share raises an alert every night, and analysts have begun to ignore it. They have confirmed that the entries shown come from the approved backup job. What is the best action?
    exhibit: |
      Mon 02:00 read bonus-plan.xlsx svc-backup 192.0.2.30
      Tue 02:00 read bonus-plan.xlsx svc-backup 192.0.2.30
      Wed 02:00 read bonus-plan.xlsx svc-backup 192.0.2.30
    answer: Suppress alerts for that account, host and hour together
    explanation: A decoy is valuable because any alert from it deserves attention. Filtering out the one known, harmless pattern as narrowly as possible restores that quality, and misuse of the backup account from another host or at another time is still reported.
    wrong:
      - option: Suppress alerts for all reads made outside business hours
        note: That would blind the decoy at night, when an intruder is least likely to be noticed otherwise.
      - option: Move the file to a share that no account is able to browse
        note: Bait that an intruder cannot come across will never reveal one.
      - option: Raise an alert only when the file is modified
        note: A data thief reads or copies a file and has no reason to change it.

  - id: s-office-network-exemption
    objective: "1.2"
    type: choice
    prompt: A company's access gateway verifies the user and the device for remote requests but waves through anything from an office address. A tester plugs a personal laptop into a meeting room jack and opens the HR system. Which fix best follows zero trust principles?
    answer: Verify the user and device wherever a request starts
    explanation: Zero trust grants nothing on the strength of network location. The flaw is the exemption itself, so the fix is to evaluate the subject and the device for every session, inside the building as well as outside it.
    wrong:
      - option: Narrow the exemption to the HR department's subnet
        note: A smaller trusted network still admits anyone who finds a jack in the right room.
      - option: Disable the network jacks in every meeting room
        note: That closes the route that this tester used and leaves every other office connection trusted.
      - option: Add a second firewall at the internet perimeter
        note: The tester's traffic began inside the building and never crossed the perimeter.
    source: NIST SP 800-207, section 2.1

  - id: s-lost-badge-first-action
    objective: "1.2"
    type: choice
    prompt: On Monday morning, a network engineer reports that her access badge has been missing since Friday evening. It opens the main entrance and the server room. What should the security office do first?
    answer: Deactivate the missing access badge
    explanation: Whoever holds the badge can use it until the access system stops honoring it. Revoking it takes seconds and ends the exposure, after which the office can find out whether it was used and issue another.
    wrong:
      - option: Review the weekend's door logs
        note: The logs matter next, but the badge would keep opening doors while someone read them.
      - option: Issue a replacement badge
        note: A new badge gets the engineer back to work and does nothing by itself about the missing one.
      - option: Inventory the server room
        note: Counting equipment may reveal a past theft but cannot prevent an entry this morning.

  - id: s-sensor-for-hot-plant-room
    objective: "1.2"
    type: choice
    prompt: Motion detectors in a large boiler hall miss intruders in summer, when the room is about as warm as human skin. The hall has thick concrete walls, many ways in, strong drafts and hissing steam valves. Which type of sensor is the best replacement?
    answer: Microwave
    explanation: A microwave sensor sends out radio waves and detects movement from their reflections, so warm air, drafts and noise have little effect on it. Its usual drawback, seeing through thin partitions, does not arise behind thick concrete.
    wrong:
      - option: Passive infrared
        note: It depends on a person being warmer or cooler than the background, the contrast that this hall lacks.
      - option: Ultrasonic
        note: Moving air and the high-pitched hiss of valves disturb the sound waves that it relies on.
      - option: Pressure
        note: A mat covers only the spot where it lies, which is too little for a large hall with many entrances.

  - id: s-failed-check-at-cutoff
    objective: "1.3"
    type: choice
    prompt: After an approved upgrade, an order system fails its verification tests. The team has reached the decision time set in the change plan, and just enough of the window remains to restore the old version. An engineer thinks that a setting he saw on a forum might help. What should the team do?
    answer: Carry out the backout plan
    explanation: The decision time is agreed in advance so that nobody has to gamble under pressure. When verification has failed by then, the team returns to the known working state, studies the fault outside production and asks for a new window.
    wrong:
      - option: Try the setting and rerun the tests
        note: The setting is untested and unapproved, and trying it uses up the time reserved for restoring.
      - option: Extend the window and keep working
        note: The business agreed to a fixed period of downtime, which the implementers cannot lengthen on their own.
      - option: Go live and log a defect
        note: That knowingly hands users an order system that has just failed its checks.

  - id: s-after-emergency-change
    objective: "1.3"
    type: choice
    prompt: At 3 a.m., an on-call engineer gets the duty manager's spoken approval, as the emergency process allows, and adds a firewall rule that stops an attack. Service is stable, and the rule is still needed. What should the engineer do next?
    answer: Record the emergency rule for review
    explanation: An emergency process shortens approval but does not waive the record. Writing down what was changed, why and on whose authority lets the change board review it afterward and keeps the documented configuration true.
    wrong:
      - option: Remove the rule until the board can meet
        note: The rule was properly authorized, and taking it out would let the attack resume.
      - option: Treat the spoken approval as closing the matter
        note: With nothing in writing, the next administrator finds a rule that nobody can account for.
      - option: Reclassify the work as a standard change
        note: Standard changes are routine ones approved in advance, and the label cannot be applied afterward.
    source: NIST SP 800-128, section 3.3.2

  - id: s-retire-old-tls-version
    objective: "1.3"
    type: choice
    prompt: An administrator has 90 days to turn off TLS 1.0 on a gateway that dozens of internal applications call. Some of them are more than ten years old, and nobody knows what they support. What should she do first in preparing the change request?
    answer: Check the logs for clients that still use that version
    explanation: A change request needs an impact analysis, and here the unknown is which legacy applications depend on the old protocol. Connection logs answer that without breaking anything, and the answer determines who is consulted, what is tested and when the work can happen.
    wrong:
      - option: Disable that version for a day and see who complains
        note: That discovers the dependencies by causing the very outage that planning is meant to avoid.
      - option: Reserve the next maintenance window for the work
        note: A date means little until she knows how many applications must be upgraded beforehand.
      - option: Request a policy exception for all of the older applications
        note: Age does not prove that an application needs the old protocol, so no exception can be justified yet.
    source: NIST SP 800-53 Rev. 5, CM-4

  - id: s-fix-overwritten-nightly
    objective: "1.3"
    type: choice
    prompt: With approval, an administrator edits a web server's configuration file by hand to turn off directory listing. By morning the weakness is back, because a nightly job deploys the configuration from a repository. What is the best way to make the fix last?
    answer: Commit the fix to the repository
    explanation: When servers are deployed from a repository, the repository is the authoritative copy and local edits are drift. Making the change there gives it an author, a review and a history, and the same job then keeps it in place.
    wrong:
      - option: Exclude the server from the nightly job
        note: The server would keep this edit but miss every later fix and drift away from its peers.
      - option: Script the same edit to run each morning
        note: The weakness would return each night until the second script undid the work of the first.
      - option: Make the file read-only on the server
        note: At best this breaks the deployment, and any rebuilt server still gets the faulty configuration.

  - id: s-new-address-partner-timeout
    objective: "1.3"
    type: choice
    prompt: Over the weekend, a company moved to a new ISP and received new public addresses. Browsing and email work, and the bank's host name resolves correctly, but the nightly SFTP upload to the bank now times out before any sign-in prompt. Other customers of the bank are unaffected. Which action is most likely to fix it?
    answer: Ask the bank to update its allow list
    explanation: Partners often accept connections only from known source addresses, so a change of address can break a rule on a firewall that you do not manage. Impact analysis should cover allow lists held by outside stakeholders as well as your own.
    wrong:
      - option: Ask the bank to reset the account's password
        note: The connection dies before credentials are requested, so they cannot be the cause.
      - option: Generate a new SSH key pair for the upload
        note: A key pair is not tied to an ISP, and a rejected key produces an error instead of a timeout.
      - option: Flush the upload server's DNS cache
        note: The bank's name already resolves to the right address, which did not change.

  - id: s-hashed-identifiers-reversed
    objective: "1.4"
    type: choice
    prompt: Before sending records to a research firm, a power company replaces each nine-digit customer number with its SHA-256 digest. A tester recovers every number in minutes by hashing all possible values. The firm must still be able to tell which records belong to the same customer. What is the best replacement for the digests?
    answer: A random token for each customer, mapped in a vault
    explanation: A hash hides a value only when there are too many possible inputs to try, and nine digits allow just a billion. A random token has no computable link to the number, yet using the same token for the same customer keeps the records connected.
    wrong:
      - option: A SHA-512 digest of each customer number
        note: A longer digest leaves the same billion inputs, which can be tried almost as quickly.
      - option: A digest with a new random salt stored in each record
        note: Different salts give one customer different digests, and each can still be searched by brute force.
      - option: A masked number that shows the last four digits
        note: Many customers share their last four digits, so their records would be mixed together.

  - id: s-key-stored-beside-data
    objective: "1.4"
    type: choice
    prompt: A customer database is encrypted with AES-128. A tester obtains one backup of the server, finds the key in a configuration file inside it and reads every record. The team will replace the exposed key. Which further change best prevents a repeat?
    answer: Hold the new key in a separate key management system
    explanation: Encryption is only as strong as the separation between the data and its key. When the key lives in a key management system or HSM that authenticates each request, a copied disk or backup contains nothing but ciphertext.
    wrong:
      - option: Encrypt the database again with AES-256
        note: The tester never attacked the cipher, and a longer key in the same file is just as easy to read.
      - option: Store the new key in the configuration file as Base64 text
        note: Base64 is an encoding that anyone can reverse without a secret.
      - option: Rotate the key in the file every 30 days
        note: Each backup would still include whichever key opens the data in that same backup.

  - id: s-destroyed-smart-card
    objective: "1.4"
    type: choice
    prompt: A lawyer's smart card is destroyed in an accident, and she can no longer open five years of encrypted email. The firm's PKI follows the usual practice for recovering from such losses. What is the best way to restore her access to the old messages?
    answer: Retrieve her decryption key from escrow
    explanation: The old messages can be opened only by the private key that matches the public key they were encrypted to. Organizations escrow decryption keys for this situation, so that losing a card does not mean losing the data.
    wrong:
      - option: Issue her a new key pair under the same name
        note: A new pair protects future mail but has no mathematical relation to the old messages.
      - option: Decrypt the mail with the CA's private key
        note: The CA's key signs certificates and cannot open data that was encrypted to a subscriber.
      - option: Extract her key from her old certificate
        note: A certificate holds only the public key, which encrypted the mail and cannot decrypt it.
    source: NIST SP 800-53 Rev. 5, SC-12(1)

  - id: s-revocation-check-timeout
    objective: "1.4"
    type: choice
    prompt: A contractor's client certificate was revoked last week, yet it has just been used to enter an administration portal. The portal's owner says that keeping revoked users out matters more than uptime. Given this log, what is the best change?
    exhibit: |
      10:14:02 client cert serial 7C21: chain ok, dates ok
      10:14:02 OCSP query sent to ocsp.example.com
      10:14:07 OCSP query timed out
      10:14:07 session allowed
    answer: Refuse sessions when the status is unknown
    explanation: The portal asked the right question and treated silence as a good answer, which is called soft-fail. Requiring a valid status response closes that gap, at the price of locking users out whenever the responder is down.
    wrong:
      - option: Have the CA revoke the certificate again
        note: The revocation is already on record, and the portal never received the answer that reports it.
      - option: Wait longer for the responder before allowing entry
        note: A longer wait helps with a slow responder but still admits anyone when it is unreachable.
      - option: Staple the status of the portal's own certificate
        note: That tells clients about the server's certificate and checks nothing about theirs.

  - id: s-issuing-ca-key-stolen
    objective: "1.4"
    type: select
    prompt: A company's offline root CA has signed one intermediate CA, which issues all of its server certificates. Investigators confirm that the intermediate's private key was stolen and that the root is unaffected. Which actions are required to restore trust? Choose two.
    options:
      - text: Use the root to revoke the intermediate's certificate.
        correct: true
        note: Revoking the intermediate invalidates everything signed with the stolen key, including forgeries that nobody has seen.
      - text: Reissue the server certificates from a newly keyed intermediate.
        correct: true
        note: The genuine certificates lose their chain along with the forged ones, so they need a new issuer.
      - text: Replace the root certificate in every client's trust store.
        note: The root's key is safe, and sparing clients this work is the reason for keeping it offline.
      - text: Renew the intermediate's certificate with its existing key pair.
        note: New dates on the same key would leave the thief able to issue trusted certificates.
      - text: Move the intermediate's existing key into an HSM.
        note: Better storage from now on does not take back the copy that was stolen.
    explanation: Whoever holds a CA's private key can issue certificates for any name, so that CA has to be revoked by its parent and replaced with one that has a new key. Everything that it issued must then be reissued. Clients keep trusting the same root throughout.
