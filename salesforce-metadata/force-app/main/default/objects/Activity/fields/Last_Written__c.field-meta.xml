<?xml version="1.0" encoding="UTF-8"?>
<CustomField xmlns="http://soap.sforce.com/2006/04/metadata">
    <fullName>Last_Written__c</fullName>
    <description>Identifies the date and text that Ringnote last wrote to this Task, so that an update keeps changes made in Salesforce.</description>
    <externalId>false</externalId>
    <label>Ringnote Last Written</label>
    <length>64</length>
    <required>false</required>
    <type>Text</type>
    <unique>false</unique>
</CustomField>
